const { rmSync } = require('node:fs');

module.exports = () => rmSync(process.env.MERLON_SERVER_BUILD, { recursive: true });
