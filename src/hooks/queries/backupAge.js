import { useQuery } from '@tanstack/react-query';
import * as backupAge from '../../services/backupAge';
import { useClockStore } from '../../store/clockStore';
import { useClock } from '../useClock';
import { TOPICS, mutation } from './client';

/** Read again each day, since a change that it lacks matters only weeks later. */
export const useBackupAge = () =>
  useQuery({
    queryKey: [TOPICS.settings, 'backupAge', useClock().today],
    queryFn: backupAge.loadBackupAge,
  }).data;

export function useIsBackupDue() {
  const age = useBackupAge();
  return useClockStore(({ now }) => age !== undefined && backupAge.isBackupDue(age, now));
}

export const recordBackup = mutation(backupAge.recordBackup, [TOPICS.settings]);
export const putOffBackup = mutation(backupAge.putOffBackup, [TOPICS.settings]);
