import { useMe } from "../../hooks/useMe";
import { useNav } from "../../hooks/useNav";

export function useOpenClip(): (videoId: string) => void {
  const navigation = useNav();
  const { isStaff } = useMe();
  return (videoId) => navigation.navigate(isStaff ? "Review" : "Watch", { videoId });
}
