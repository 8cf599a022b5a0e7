import { createDataSlice } from "./createDataSlice";

export const settingsSlice = createDataSlice({
  name: "settings",
  initialState: {},
  reducers: {
    settingsChanged(settings, { payload }) {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
