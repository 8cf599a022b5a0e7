import { createSelector } from "@reduxjs/toolkit";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { useFormatters } from "../../../components";
import { filterByQuery } from "../../../helpers/search";
import { selectJobs } from "../../../redux/selectors/state";

const selectJobsByName = createSelector(
  [selectJobs, (state, languageTag) => languageTag],
  (jobs, languageTag) => {
    const collator = new Intl.Collator(languageTag, { numeric: true });
    return [...jobs].sort((left, right) => collator.compare(left.name, right.name));
  },
);

const getSearchText = (job) => `${job.name} ${job.note ?? ""}`;

/** Returns the active or the archived `jobs` that match `query`, in order of name. */
export default function useJobSearch({ isArchived }) {
  const { languageTag } = useFormatters();
  const allJobs = useSelector((state) => selectJobsByName(state, languageTag));
  const [query, setQuery] = useState("");
  const jobs = useMemo(() => {
    const candidates = allJobs.filter((job) => job.archived === isArchived);
    return filterByQuery(candidates, query, getSearchText);
  }, [allJobs, isArchived, query]);
  return { jobs, query, setQuery };
}
