import { File, Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { getToday } from '../../utils/dates';
import { logError } from '../../utils/logError';
import UpcomingWidget from '../../widgets/android/UpcomingWidget';
import { buildExpiredProps, buildWidgetProps } from '../../widgets/buildWidgetProps';
import widgetNames from '../../widgets/widgetNames.json';

const RENDERING_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

const getSnapshotFile = () => new File(Paths.document, 'widget-snapshot.json');

/** The read is synchronous so that it can't draw an older snapshot over a newer one. */
function readWidgetProps() {
  try {
    const file = getSnapshotFile();
    if (file.exists) return buildWidgetProps(JSON.parse(file.textSync()), getToday());
  } catch (error) {
    logError('Reading the widget snapshot', error);
  }
  return buildExpiredProps(getDeviceLanguage());
}

function renderVariants(widgetProps, { width, height }) {
  const props = { ...widgetProps, width, height, fontScale: PixelRatio.getFontScale() };
  return {
    light: <UpcomingWidget {...props} scheme="light" />,
    dark: <UpcomingWidget {...props} scheme="dark" />,
  };
}

/** Android runs this without the UI, so it reads the snapshot file and not the store. */
async function handleWidgetTask({ widgetAction, widgetInfo, renderWidget }) {
  if (RENDERING_ACTIONS.includes(widgetAction)) {
    renderWidget(renderVariants(readWidgetProps(), widgetInfo));
  }
}

/** The Widgets service on Android. */
export function createWidgets() {
  return {
    registerTaskHandler: () => registerWidgetTaskHandler(handleWidgetTask),

    async setSnapshot(snapshot) {
      getSnapshotFile().write(JSON.stringify(snapshot));
      const widgetProps = buildWidgetProps(snapshot, getToday());
      await requestWidgetUpdate({
        widgetName: widgetNames.android,
        renderWidget: (widgetInfo) => renderVariants(widgetProps, widgetInfo),
      });
    },
  };
}
