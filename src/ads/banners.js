/**
 * @typedef {{ id: string, illustration: string, href: string | null }} Banner `id` names its texts
 *   under `ads.banners`. A null `href` opens the remove-ads purchase.
 * @typedef {{ childCount: number, hasScanned: boolean, isSharing: boolean }} Usage
 */

/** In rotation order. Each promotes Motta itself; `isRelevant(usage)` is the personalization. */
export const BANNERS = [
  { id: 'removeAds', illustration: 'logo', href: null, isRelevant: () => true },
  {
    id: 'sharing',
    illustration: 'familySharing',
    href: '/sharing',
    isRelevant: (usage) => !usage.isSharing,
  },
  {
    id: 'scan',
    illustration: 'onboardingScan',
    href: '/scan',
    isRelevant: (usage) => !usage.hasScanned,
  },
  { id: 'checklist', illustration: 'onboardingChecklist', href: '/today', isRelevant: () => true },
  {
    id: 'children',
    illustration: 'onboardingChild',
    href: '/children',
    isRelevant: (usage) => usage.childCount < 2,
  },
];
