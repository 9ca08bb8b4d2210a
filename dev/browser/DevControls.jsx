import { useObservable } from '../../src/context/useObservable';

const DevControls = ({ clock, commandGroups }) => {
  const now = useObservable(clock.observedNow);
  return (
    <>
      <h1>Dev controls</h1>
      <p>{`${now.day} ${now.timestamp.slice(11, 16)}, ${now.timeZone}`}</p>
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
