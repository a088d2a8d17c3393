#include "../core/Messages.h"
