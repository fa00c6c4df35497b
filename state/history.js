import { create } from 'zustand';
import { services } from './services.js';
import { saved } from './toast.js';

/** `queries` is null until it has been read. */
export const useHistory = create(() => ({ queries: null }));

export const refreshHistory = async () =>
  useHistory.setState({ queries: await services.history.list() });

export const rememberSearch = (query) => saved(services.history.add(query).then(refreshHistory));

export const clearHistory = () => saved(services.history.clear().then(refreshHistory));
