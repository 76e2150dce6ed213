const { buildOutsideCheckout } = require('./programs');

// The tests run the production build on plain Node, so each of them proves it too.
module.exports = () => {
  process.env.MERLON_SERVER_BUILD = buildOutsideCheckout();
};
