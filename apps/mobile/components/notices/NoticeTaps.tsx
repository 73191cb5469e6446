import type { PushedNotice } from "@rollaway/contracts";
import { useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { chooseMember } from "../../store/account";
import { selectCache } from "../../store/selectors";
import { useMarkVisibleNoticesRead } from "./useMarkVisibleNoticesRead";
import { useOpenNotice } from "./useOpenNotice";

/** Opens the screen of a tapped push, as the membership that it was sent to. */
export function NoticeTaps(): null {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const openNotice = useOpenNotice();
  const [tapped, setTapped] = useState<PushedNotice>();
  const { account, memberId } = useAppSelector((state) => state.account);
  const hasCache = useAppSelector((state) => selectCache(state) !== undefined);
  useMarkVisibleNoticesRead();

  useEffect(() => push.watchTaps(setTapped), [push]);
  useEffect(() => push.setActiveMember(memberId), [push, memberId]);
  useEffect(() => {
    if (!tapped) return;
    const isForThisAccount = account?.members.some((member) => member.id === tapped.memberId);
    if (!isForThisAccount) {
      setTapped(undefined);
    } else if (memberId !== tapped.memberId) {
      void dispatch(chooseMember(tapped.memberId));
    } else if (hasCache) {
      // The member's screens are registered only after the first sync.
      setTapped(undefined);
      void openNotice(tapped);
    }
  }, [dispatch, openNotice, tapped, account, memberId, hasCache]);
  return null;
}
