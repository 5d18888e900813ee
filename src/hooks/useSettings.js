import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getFormatter } from '../i18n/formatter';
import { getTranslator } from '../i18n/translator';

export function useSetting(name) {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}

export function useTranslator() {
  return getTranslator(useSetting('language'));
}

export function useFormatter() {
  return getFormatter(useSetting('language'), useSetting('units'));
}
