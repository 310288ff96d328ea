const { esmLoaders } = require('../../../dev/node/esmLoaders');

/** Extends a Jest environment with loaders that run outside the sandbox. */
module.exports = BaseEnvironment =>
  class extends BaseEnvironment {
    constructor(config, context) {
      super(config, context);
      this.global.esmLoaders = esmLoaders;
    }
  };
