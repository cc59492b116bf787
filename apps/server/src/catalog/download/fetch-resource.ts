/** Like `fetch`, but an unsuccessful status also throws, and every error names `url`. */
export async function fetchResource(url: string): Promise<Response> {
  const response = await fetch(url).catch((error: unknown) => {
    throw new Error(`${url} is unreachable`, { cause: error });
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`${url} answered HTTP ${response.status}`);
  }
  return response;
}
