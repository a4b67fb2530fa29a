import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { fetchJson } from '../devApi';
import { Card } from './Card';

const MAX_ADDRESS_COUNT = 8;

export function AddressesCard() {
  const [copiedAddress, setCopiedAddress] = useState(null);
  // The server can still be compiling or importing its map when the page opens.
  const { data: map } = useQuery({
    queryKey: ['map'],
    queryFn: () => fetchJson('/dev/map'),
    retry: true,
    staleTime: Infinity,
  });

  async function handleCopy(address) {
    await navigator.clipboard.writeText(address);
    setCopiedAddress(address);
  }

  return (
    <Card icon={MapPin} title="Sample addresses">
      {map ? (
        <>
          <div className="chips">
            {map.sampleAddresses.slice(0, MAX_ADDRESS_COUNT).map(address => (
              <button key={address} onClick={() => handleCopy(address)}>
                {address}
              </button>
            ))}
          </div>
          <p role="status">{copiedAddress ? `Copied ${copiedAddress}` : 'Click one to copy it.'}</p>
        </>
      ) : (
        <p>Waiting for the server.</p>
      )}
    </Card>
  );
}
