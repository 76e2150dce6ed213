/** Builds the bundle once, so that no test's time limit has to cover it. */
export default async function bundle({ projects }) {
  const { baseURL } = projects[0].use;
  const page = await (await fetch(baseURL)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  const response = await fetch(new URL(script, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The app does not bundle: ${body.slice(0, 2000)}`);
}
