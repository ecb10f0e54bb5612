import { useState } from "react";
import type { ContractEnvironment } from "../contract/contractContext";
import {
  CONTRACT_CASES,
  runContractCase,
  type ContractResult,
} from "../contract/transcoderContract";

/** Runs the cases one at a time, so that each speed is its own. `results` follows their order. */
export function useContractRun(environment: ContractEnvironment) {
  const [results, setResults] = useState<ContractResult[]>([]);
  const [isRunning, setIsRunning] = useState(false);

  async function runCases() {
    setResults([]);
    setIsRunning(true);
    try {
      for (const contractCase of CONTRACT_CASES) {
        const result = await runContractCase(contractCase, environment);
        setResults((earlierResults) => [...earlierResults, result]);
      }
    } finally {
      setIsRunning(false);
    }
  }

  return { results, isRunning, runCases };
}
