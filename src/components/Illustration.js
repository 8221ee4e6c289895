import { Image } from 'expo-image';

const ILLUSTRATIONS = {
  cameraPermission: { source: require('../../assets/illustrations/camera-permission.svg') },
  emptyCalendar: { source: require('../../assets/illustrations/empty-calendar.svg') },
  emptySearch: { source: require('../../assets/illustrations/empty-search.svg') },
  emptyToday: { source: require('../../assets/illustrations/empty-today.svg') },
  familySharing: { source: require('../../assets/illustrations/family-sharing.svg') },
  logo: { source: require('../../assets/illustrations/logo-mark.svg'), aspectRatio: 1 },
  onboardingCalendar: { source: require('../../assets/illustrations/onboarding-calendar.svg') },
  onboardingChecklist: { source: require('../../assets/illustrations/onboarding-checklist.svg') },
  onboardingChild: { source: require('../../assets/illustrations/onboarding-child.svg') },
  onboardingScan: { source: require('../../assets/illustrations/onboarding-scan.svg') },
};
const DEFAULT_ASPECT_RATIO = 320 / 280;

/** @param {{ name: keyof typeof ILLUSTRATIONS, height: number }} props */
export default function Illustration({ name, height }) {
  const { source, aspectRatio = DEFAULT_ASPECT_RATIO } = ILLUSTRATIONS[name];
  return (
    <Image
      aria-hidden
      alt=""
      source={source}
      contentFit="contain"
      style={{ height, width: height * aspectRatio }}
    />
  );
}
