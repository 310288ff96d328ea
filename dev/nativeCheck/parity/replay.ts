import { replayCalls, type Recording } from './recording';
import { runScenario, type ScenarioInput } from './scenario';

/** Runs on Hermes. */
export async function printReplayedScenario(
  input: ScenarioInput,
  recording: Recording,
): Promise<void> {
  const results = await runScenario(
    {
      connection: replayCalls(recording),
      files: replayCalls(recording),
      pdfText: replayCalls(recording),
      shareSheet: replayCalls(recording),
    },
    input,
  );
  console.log(JSON.stringify(results));
}
