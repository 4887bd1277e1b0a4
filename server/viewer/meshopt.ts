// Intentionally empty. model-viewer bundles the meshopt decoder, but enables it only after it has
// loaded a script from `meshoptDecoderLocation`.
