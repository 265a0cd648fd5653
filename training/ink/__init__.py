"""Training of the ink network. Run its modules from the `training` folder, with `python -m`."""
