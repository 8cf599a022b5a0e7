import { Children, Fragment } from "react";

import { createUseStyles } from "../theme";
import Card from "./Card";
import Divider from "./Divider";

/** A card of rows with dividers between them. `isInset` suits a card on a sheet. */
export default function RowGroup({ isInset, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.group, isInset && styles.inset]}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  group: { gap: 0, padding: 0 },
  inset: { backgroundColor: colors.surfaceMuted, boxShadow: "none" },
}));
