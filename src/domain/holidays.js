import holidayJp from '@holiday-jp/holiday_jp';

/** Returns the name of the national holiday on `date`, or null. Only Japan's are known. */
export function getHolidayName(date, region, language) {
  const holiday = region === 'JP' ? holidayJp.holidays[date] : null;
  if (!holiday) return null;
  return language === 'ja' ? holiday.name : holiday.name_en;
}
