import type { Lesson } from '@/api/generated';

export interface Unit {
  firstLesson: Lesson;
  lessons: Lesson[];
}

/** Groups `lessons`, which are in textbook order, by unit. */
export function groupByUnit(lessons: Lesson[]): Unit[] {
  const units: Unit[] = [];
  for (const lesson of lessons) {
    const unit = units.at(-1);
    if (unit?.firstLesson.unitNo === lesson.unitNo) unit.lessons.push(lesson);
    else units.push({ firstLesson: lesson, lessons: [lesson] });
  }
  return units;
}

export function formatUnitLabel({ unitLabel, unitTranslation }: Lesson, language: string): string {
  return language === 'zh' && unitTranslation ? `${unitLabel} · ${unitTranslation}` : unitLabel;
}
