#!/bin/sh
# Makes packages/vision/models/ink.onnx from nothing. docs/ink-model.md lists what it needs.
set -eu

data=${1:?Usage: training/ink/retrain.sh DATA_FOLDER [SEED]}
seed=${2:-0}
python=${PYTHON:-python3}
root=$(cd "$(dirname "$0")/../.." && pwd)
work="$root/.cache/ink-$seed"

if [ ! -e "$work/checkpoint.pt" ]; then
  "$root/node_modules/.bin/tsx" "$root/training/synth/main.ts" \
    --data "$data" --out "$work/pages" --seed "$((seed * 100000))" --pages "${PAGES:-4000}"
fi
# Without these, glibc hands every large tensor back to the kernel and has to fault it in again.
MALLOC_TRIM_THRESHOLD_=2000000000 MALLOC_MMAP_THRESHOLD_=1000000000 "$python" "$root/training/ink/train.py" \
  --pages "$work/pages" --checkpoint "$work/checkpoint.pt" --seed "$seed" --steps "${STEPS:-30000}"
"$python" "$root/training/ink/export.py" "$work/checkpoint.pt" "${MODEL:-$root/packages/vision/models/ink.onnx}"
