import { useStanding } from '../../data/index.ts';
import { type ScreenParams, useNavigator } from '../../navigation/routes.ts';

/** Opens the scanner, or the Paywall once the day's free scans are used. */
export function useStartScan(): (params?: ScreenParams['Scanner']) => void {
  const navigator = useNavigator();
  const { left } = useStanding();
  return (params) => (left.scans > 0 ? navigator.navigate('Scanner', params) : navigator.navigate('Paywall', { reason: 'scans' }));
}
