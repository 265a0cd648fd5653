import { useStrings } from './strings.ts';

export const GRADES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

export function useGradeName(): (grade: number | null) => string {
  const t = useStrings();
  return (grade) => (grade && t('gradeNames').split(',')[grade - 1]) || t('noGrade');
}
