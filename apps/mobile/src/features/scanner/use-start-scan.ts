import { useStanding } from '../../data/index.ts';
import { type ScreenParams, useNavigator } from '../../navigation/routes.ts';

/** Opens the scanner, or first the Paywall once the day's free scans are used. */
export function useStartScan(): (params?: ScreenParams['Scanner'], how?: 'navigate' | 'replace') => void {
  const navigator = useNavigator();
  const { left } = useStanding();
  return (params, how = 'navigate') => {
    const open: typeof navigator.replace = navigator[how];
    if (left.scans > 0) open('Scanner', params);
    else open('Paywall', { reason: 'scans', next: { name: 'Scanner', params } });
  };
}
