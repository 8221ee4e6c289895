/** Stands in for the system's settings app and share sheet, and records their use in `systemLog`. */
export function createFakeSystem() {
  const systemLog = { settingsOpenCount: 0, sharedTexts: [] };
  return {
    systemLog,
    async openSystemSettings() {
      systemLog.settingsOpenCount += 1;
    },
    async shareText(text) {
      systemLog.sharedTexts.push(text);
    },
  };
}
