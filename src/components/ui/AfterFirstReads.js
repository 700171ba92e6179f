import { useEffect, useState } from 'react';
import { whenReadsEnd } from '../../hooks/queries/client';

/** Waits for the reads that are under way, so that its children are drawn once, with their data. */
export default function AfterFirstReads({ children }) {
  const [haveEnded, setHaveEnded] = useState(false);
  useEffect(() => whenReadsEnd(() => setHaveEnded(true)), []);
  return haveEnded && children;
}
