import { type CSSProperties, type ReactNode, useState } from 'react';
import { NAMED_SCENARIOS } from '../namedScenarios';
import { getScenarioName } from './scenarioName';

/** Shows the app in a phone-sized iframe, with a rotate button and a scenario menu beside it. */
export function DesktopFrame(): ReactNode {
  const [isLandscape, setIsLandscape] = useState(false);
  const size = isLandscape ? { width: 844, height: 390 } : { width: 390, height: 844 };
  return (
    <div style={styles.page}>
      <iframe title="Sennight" src={location.href} style={{ ...styles.phone, ...size }} />
      <div style={styles.controls}>
        <button style={styles.control} onClick={() => setIsLandscape(!isLandscape)}>
          Rotate
        </button>
        <select
          aria-label="Scenario"
          style={styles.control}
          value={getScenarioName()}
          onChange={(event) => location.assign(`/?scenario=${event.target.value}`)}
        >
          {Object.keys(NAMED_SCENARIOS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </div>
    </div>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    justifyContent: 'safe center',
    alignItems: 'safe center',
    gap: 24,
    padding: 16,
    overflow: 'auto',
    background: '#3A3B40',
  },
  phone: { flexShrink: 0, border: '8px solid #000', borderRadius: 28 },
  controls: { display: 'grid', gap: 8 },
  control: { padding: '10px 14px', border: 0, borderRadius: 8, font: '600 14px system-ui' },
} satisfies Record<string, CSSProperties>;
