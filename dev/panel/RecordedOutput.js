import AppText from '../../src/components/AppText';
import Card from '../../src/components/Card';
import Section from '../../src/components/Section';
import { useServices } from '../../src/hooks/useServices';

/** Shows what the browser's stand-ins recorded. A phone has the real services and shows nothing. */
export default function RecordedOutput() {
  const { reminders, widgets, systemLog } = useServices();
  const recordings = {
    'Scheduled reminders': reminders.getSchedule?.(),
    'Widget snapshot': widgets.getSnapshot?.(),
    'Share sheet': systemLog?.sharedTexts,
  };
  return Object.entries(recordings)
    .filter(([, recording]) => recording)
    .map(([label, recording]) => (
      <Section key={label} label={label}>
        <Card>
          <AppText selectable variant="caption">
            {JSON.stringify(recording, null, 2)}
          </AppText>
        </Card>
      </Section>
    ));
}
