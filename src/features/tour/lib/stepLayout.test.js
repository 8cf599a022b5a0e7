import { calculateStepLayout } from "./stepLayout";

const calculateLayout = (frame) =>
  calculateStepLayout({ frame, cardHeight: 200, top: 20, bottom: 560 });

test("the card goes above a target near the bottom", () => {
  expect(calculateLayout({ y: 480, height: 80 })).toMatchObject({
    cardY: 264,
    arrowSide: "bottom",
  });
});

test("the card goes below a target near the top", () => {
  expect(calculateLayout({ y: 30, height: 50 })).toMatchObject({ cardY: 96, arrowSide: "top" });
});

test("the spotlight of a tall target ends above the card", () => {
  expect(calculateLayout({ y: 60, height: 400 })).toMatchObject({
    cardY: 360,
    spotlight: { height: 284 },
  });
});
