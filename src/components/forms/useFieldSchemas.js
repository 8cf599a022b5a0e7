import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFieldSchemas } from "../../helpers/fieldSchemas";
import { useFormatters } from "../FormattersContext";

export default function useFieldSchemas() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => createFieldSchemas(t, formatters), [t, formatters]);
}
