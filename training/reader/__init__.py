"""Training of the symbol reader. Run its modules from the `training` folder, with `python -m`."""
