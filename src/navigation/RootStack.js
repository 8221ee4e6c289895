import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import GoogleUpdateDialog from '../components/google/GoogleUpdateDialog';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useInvitationLinks } from '../hooks/useInvitationLinks';
import { useReminderLinks } from '../hooks/useReminderLinks';
import { useTheme } from '../hooks/useTheme';

// These slide up but stay ordinary cards, because a native modal would cover dialogs and the snackbar.
const MODAL_ROUTES = [
  'events/new',
  'events/[id]/edit',
  'child/new',
  'child/[id]',
  'scan/index',
  'scan/candidate',
];

export default function RootStack() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useAppLifecycle();
  useReminderLinks();
  useInvitationLinks();

  function getScreenOptions({ route }) {
    const animation = MODAL_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default';
    return {
      headerShown: false,
      contentStyle: { backgroundColor: colors.background },
      animation: isMotionReduced ? 'fade' : animation,
    };
  }

  return (
    <>
      <Stack screenOptions={getScreenOptions} />
      <GoogleUpdateDialog />
    </>
  );
}
