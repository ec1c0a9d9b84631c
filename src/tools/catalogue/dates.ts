import type { TagorewebSong } from '@/src/tools/sources/tagoreweb';

/** Tagore was born on ২৫ বৈশাখ ১২৬৮, in the first month of the Bengali year. */
const BIRTH = { year: 1268, month: 'বৈশাখ', day: 25 };

/** The Bengali year turns in mid-April, so it trails the Gregorian by one of these. */
const ERA_GAPS = [593, 594];

type Dates = Pick<TagorewebSong, 'bengaliDate' | 'gregorianDate'>;

const yearOf = (date: string) => Number(/\d+$/.exec(date)?.[0]);

function bengaliYearOf({ bengaliDate }: Dates, gregorianYear: number): number | null {
  const year = yearOf(bengaliDate);
  return ERA_GAPS.includes(gregorianYear - year) ? year : null;
}

/** False where the dates are those of another version of the song. */
export function fitsYear(dates: Dates, gregorianYear: number): boolean {
  return (
    yearOf(dates.gregorianDate) === gregorianYear || bengaliYearOf(dates, gregorianYear) !== null
  );
}

function isBeforeBirthday({ bengaliDate }: Dates): boolean {
  const [, day, month] = /^(\d+) ([^\s,]+)/.exec(bengaliDate) ?? [];
  return month === BIRTH.month && Number(day) < BIRTH.day;
}

export function yearAndAge(dates: Dates | undefined, gregorianYear: number) {
  const bengaliYear = dates ? bengaliYearOf(dates, gregorianYear) : null;
  if (!dates || bengaliYear === null) return { bengaliYear: null, poetAge: null };
  return { bengaliYear, poetAge: bengaliYear - BIRTH.year - (isBeforeBirthday(dates) ? 1 : 0) };
}
