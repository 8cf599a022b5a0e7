import { createDataSlice } from "./createDataSlice";

export const payComponentsSlice = createDataSlice({
  name: "payComponents",
  initialState: [],
  reducers: { payComponentsChanged: (state, { payload }) => payload },
});

export const { payComponentsChanged } = payComponentsSlice.actions;
