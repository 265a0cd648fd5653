#!/bin/sh
# Trains packages/vision/models/ink.onnx further. docs/ink-model.md lists what it needs.
set -eu

usage='Usage: training/ink/retrain.sh DATA_FOLDER SEED --minutes MINUTES [OPTIONS OF train.py]'
data=${1:?$usage}
seed=${2:?$usage}
shift 2
root=$(cd "$(dirname "$0")/../.." && pwd)
work="$root/.cache/ink-$seed"
weights="$root/training/ink/weights.onnx"
export PYTHONPATH="$root/training"

draw() {
  "$root/node_modules/.bin/tsx" "$root/training/synth/main.ts" --data "$data" --out "$work/$1" --seed "$2" --pages "$3"
}

if [ ! -e "$work/checkpoint.pt" ]; then
  draw validation 0 36
  draw pages "$((seed * 100000 + 1000))" "${PAGES:-4000}"
fi
# Without these, glibc hands every large tensor back to the kernel and has to fault it in again.
MALLOC_TRIM_THRESHOLD_=2000000000 MALLOC_MMAP_THRESHOLD_=1000000000 \
  "${PYTHON:-python3}" -m ink.train --work "$work" --start "$weights" "$@"
cp "$work/best.onnx" "$weights"
"${PYTHON:-python3}" -m ink.ship --weights "$weights" --pages "$work/validation" \
  --model "$root/packages/vision/models/ink.onnx"
