import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/session';

/** The signed-in account with its `profile`, shaped as the rules' permissions expect. */
export default function useMember() {
  const user = useSelector(selectUser);
  return useMemo(() => ({ ...user, accountType: user?.profile?.accountType }), [user]);
}
