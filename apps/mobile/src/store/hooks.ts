import { useDispatch, useSelector } from 'react-redux';

import { useShowToast } from '../ui/index.ts';
import type { AppDispatch, AppThunk, RootState } from './store.ts';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns a function that runs a storage write, reports a failure to the user, and returns whether it succeeded. */
export function useWrite(): (write: AppThunk) => boolean {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return (write) => {
    try {
      dispatch(write);
      return true;
    } catch {
      showToast({ message: 'Couldn’t save. Free up some space on this phone, then try again.' });
      return false;
    }
  };
}
