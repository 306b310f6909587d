/** Returns the jobs that overlap `range`. The index scan starts at `range.start`, so past jobs cost nothing. */
export const queryOverlappingJobs = (reader, range) =>
  reader.queryRecords('jobs', query =>
    query
      .where('end', '>', range.start)
      .where('start', '<', range.end)
      .orderBy('end')
      .orderBy('start'),
  );
