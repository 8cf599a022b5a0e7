import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../../../components";
import { changeSettings } from "../../../redux/thunks/settings";

/** Sets `supporter` for a purchase that completes outside a call, as after a parent's approval. */
export default function useLatePurchases() {
  const dispatch = useDispatch();
  const { purchase } = useServices();
  useEffect(
    () => purchase.subscribe(() => dispatch(changeSettings({ supporter: true }))),
    [dispatch, purchase],
  );
}
