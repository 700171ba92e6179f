import { useStore } from 'zustand';
import { reminderState } from '../services/reminders/state';

export const useReminderState = (select) => useStore(reminderState, select);
