export const toPickerProps = ({ mode, instant, minimumInstant, maximumInstant }) => ({
  mode,
  value: new Date(instant),
  minimumDate: new Date(minimumInstant),
  maximumDate: new Date(maximumInstant),
});
