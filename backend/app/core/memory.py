"""Makes glibc return large freed blocks to the system.

By default it raises both thresholds to the largest block freed so far, and so keeps the memory of a photo or an export.
"""

import ctypes
import platform

# The parameter numbers in <malloc.h>.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
THRESHOLD_BYTES = 512 * 1024


def limit_retained_memory() -> None:
    if platform.libc_ver()[0] == "glibc":
        for parameter in (M_TRIM_THRESHOLD, M_MMAP_THRESHOLD):
            ctypes.CDLL(None).mallopt(parameter, THRESHOLD_BYTES)
