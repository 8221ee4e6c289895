import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';

export default function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
