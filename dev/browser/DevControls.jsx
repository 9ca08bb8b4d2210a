import { useObservable } from '../../src/context/useObservable';
import { inboxMessages } from './browserNetwork';

const VISIBLE_MESSAGE_COUNT = 3;

const DevControls = ({ clock, commandGroups }) => {
  const now = useObservable(clock.observedNow);
  const messages = useObservable(inboxMessages).slice(0, VISIBLE_MESSAGE_COUNT);
  return (
    <>
      <h1>Dev controls</h1>
      <p>{`${now.day} ${now.timestamp.slice(11, 16)}, ${now.timeZone}`}</p>
      <section data-testid="dev-inbox">
        <h2>Inbox</h2>
        {messages.length === 0 && <p>Sign-in codes show here.</p>}
        {messages.map(({ address, code }) => (
          <p key={address + code}>{`${code} for ${address}`}</p>
        ))}
      </section>
      {commandGroups.map(({ title, commands }) => (
        <section key={title}>
          <h2>{title}</h2>
          {commands.map(({ label, run }) => (
            <button key={label} type="button" onClick={() => run()}>
              {label}
            </button>
          ))}
        </section>
      ))}
    </>
  );
};

export default DevControls;
