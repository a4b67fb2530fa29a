import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

/** Reads message to screen readers whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  const { accessibility } = useServices();

  useEffect(() => {
    if (message) {
      accessibility.announceMessage(message);
    }
  }, [accessibility, message]);
}
