/** The API's address behind the Vite proxy. */
export const API_URL = `${window.location.origin}/api`;

export async function fetchJson(path) {
  const response = await fetch(`${API_URL}${path}`);
  if (!response.ok) {
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
  return response.json();
}
