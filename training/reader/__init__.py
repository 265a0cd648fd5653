"""Training of the line readers. Run its modules from the `training` folder, with `python -m`."""
