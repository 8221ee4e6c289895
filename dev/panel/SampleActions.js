import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import ListRow from '../../src/components/ListRow';
import RowGroup from '../../src/components/RowGroup';
import Section from '../../src/components/Section';
import { selectLanguage, selectToday } from '../../src/state/slices/appSlice';
import { snackbarShown } from '../../src/state/slices/snackbarSlice';
import { reportError } from '../../src/state/thunks/reportError';
import { createDemoInvitation } from '../sampleData/createDemoInvitation';
import { loadSampleFamily } from '../sampleData/loadSampleFamily';
import { scanSampleNewsletter } from '../sampleData/scanSampleNewsletter';

const joinDemoFamily = (baseUrl) => async (_, getState) => {
  const state = getState();
  const code = await createDemoInvitation({
    baseUrl,
    language: selectLanguage(state),
    today: selectToday(state),
  });
  router.navigate(`/join/${code}`);
};

export default function SampleActions({ serverUrl, onStart }) {
  const dispatch = useDispatch();

  function runThunk(thunk) {
    onStart();
    dispatch(thunk).catch((error) => dispatch(reportError(error, error.message)));
  }

  function scanSample() {
    dispatch(snackbarShown({ type: 'info', message: 'Reading the sample photo…' }));
    runThunk(scanSampleNewsletter());
  }

  return (
    <Section label="Sample data">
      <RowGroup>
        <ListRow
          icon="account-child-outline"
          title="Load the sample family"
          onPress={() => runThunk(loadSampleFamily())}
        />
        <ListRow icon="camera-outline" title="Scan a sample newsletter" onPress={scanSample} />
        <ListRow
          icon="account-multiple-outline"
          title="Join the demo family"
          onPress={() => runThunk(joinDemoFamily(serverUrl))}
        />
      </RowGroup>
    </Section>
  );
}
