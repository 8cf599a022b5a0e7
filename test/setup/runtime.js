require("jest-fail-on-console")();

// Hermes lacks these, so code that depends on one has to fail in tests too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;

afterEach(() => setTimeZone());
