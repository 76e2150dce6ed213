/** The stored key and value with which a phone starts past the introduction. */
export const INTRODUCTION_SEEN = ['introduction', '{"version":1,"value":true}'];
