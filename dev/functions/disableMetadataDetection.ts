// Otherwise firebase-admin probes the cloud metadata address. The emulator's function discovery
// does not inherit the environment, so the bundle sets the variable itself.
process.env.METADATA_SERVER_DETECTION = 'none';
