import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { StandIns } from '../../standIns/createStandIns';

export interface ControlProps {
  standIns: StandIns;
}

interface ActionResult {
  text: string;
  isError: boolean;
}

const SetResultContext = createContext<(result?: ActionResult) => void>(() => {});

interface ControlGroupProps {
  title: string;
  children: ReactNode;
}

/** A card of controls that shows the result of its most recent action. */
export function ControlGroup({ title, children }: ControlGroupProps): ReactElement {
  const [result, setResult] = useState<ActionResult>();
  return (
    <section className="control-group" aria-label={title}>
      <h2>{title}</h2>
      <SetResultContext value={setResult}>{children}</SetResultContext>
      {result && <output className={result.isError ? 'error' : undefined}>{result.text}</output>}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  /** A returned string, or the message of a thrown error, is shown in the group. */
  onClick: () => Promise<string | void> | string | void;
}

export function ActionButton({ label, onClick }: ActionButtonProps): ReactElement {
  const setResult = useContext(SetResultContext);
  const [isPending, setIsPending] = useState(false);

  async function handleClick() {
    setIsPending(true);
    try {
      const text = await onClick();
      setResult(text ? { text, isError: false } : undefined);
    } catch (error) {
      setResult({ text: (error as Error).message, isError: true });
    } finally {
      setIsPending(false);
    }
  }

  return (
    <button type="button" disabled={isPending} onClick={handleClick}>
      {label}
    </button>
  );
}

interface ToggleProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Toggle({ label, checked, onChange }: ToggleProps): ReactElement {
  return (
    <label className="control-row">
      {label}
      <input type="checkbox" checked={checked} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
