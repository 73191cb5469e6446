import type { PushedNotice } from "@rollaway/contracts";
import { useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { chooseMember } from "../../store/account";
import { selectCache } from "../../store/selectors";
import { useOpenNotice } from "./useOpenNotice";
import { useReadWhatShows } from "./useReadWhatShows";

/** Takes a tapped push to its screen, as the membership that it was sent to. */
export function NoticeTaps(): null {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const open = useOpenNotice();
  const [tapped, setTapped] = useState<PushedNotice>();
  const { account, memberId } = useAppSelector((state) => state.account);
  const hasScreens = useAppSelector((state) => selectCache(state) !== undefined);
  useReadWhatShows();

  useEffect(() => push.watchTaps(setTapped), [push]);
  useEffect(() => {
    if (!tapped) return;
    // It was for someone who has signed out since.
    if (!account?.members.some((member) => member.id === tapped.memberId)) setTapped(undefined);
    else if (memberId !== tapped.memberId) void dispatch(chooseMember(tapped.memberId));
    else if (hasScreens) {
      setTapped(undefined);
      void open(tapped);
    }
  }, [dispatch, open, tapped, account, memberId, hasScreens]);
  return null;
}
