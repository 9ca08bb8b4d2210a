import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext.Provider value={services}>
    {children}
  </ServicesContext.Provider>
);

/** The result of `createServices`. It never changes, so it causes no re-render. */
export function useServices() {
  return useContext(ServicesContext);
}
