// Gives JavaScript the CRC-32 of the system's zlib. Both phone projects compile this file.
#include <AppSpecsJSI.h>
#include <ReactCommon/CxxTurboModuleUtils.h>
#include <zlib.h>

namespace facebook::react {

class NativeChecksum : public NativeChecksumCxxSpec<NativeChecksum> {
 public:
  explicit NativeChecksum(std::shared_ptr<CallInvoker> jsInvoker) : NativeChecksumCxxSpec(std::move(jsInvoker)) {}

  double crc32(jsi::Runtime& runtime, jsi::Object object, double offset, double length, double before) {
    if (!object.isArrayBuffer(runtime)) throw jsi::JSError(runtime, "crc32 takes an ArrayBuffer");
    auto buffer = object.getArrayBuffer(runtime);
    const bool isInside = offset >= 0 && length >= 0 && offset + length <= static_cast<double>(buffer.size(runtime));
    if (!isInside) throw jsi::JSError(runtime, "crc32 was given bytes outside their buffer");
    // An empty buffer has no address, which zlib takes as a request to start again.
    if (length == 0) return before;
    const uint8_t* bytes = buffer.data(runtime) + static_cast<size_t>(offset);
    return static_cast<double>(::crc32(static_cast<uLong>(before), bytes, static_cast<uInt>(length)));
  }
};

[[maybe_unused]] static const bool registered = [] {
  registerCxxModuleToGlobalModuleMap(
      std::string(NativeChecksum::kModuleName),
      [](std::shared_ptr<CallInvoker> jsInvoker) { return std::make_shared<NativeChecksum>(std::move(jsInvoker)); });
  return true;
}();

} // namespace facebook::react
