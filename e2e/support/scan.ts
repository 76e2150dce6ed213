/** Starts the app on the Scanner tab with a code already in front of the camera. */
export async function scan(app, text, options) {
  await app.showToCamera(text);
  await app.open('/scanner', options);
}
